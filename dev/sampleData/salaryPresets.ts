import { saveSalaryPreset } from "@/api/salaryPresets";
import type { Services } from "@/api/services";

export async function insertSampleData(services: Services): Promise<void> {
    await saveSalaryPreset(services, {
        id: "sample-current",
        name: "Current job",
        taxPct: 10,
        socialPct: 8,
        housingPct: 7,
    });
    await saveSalaryPreset(services, {
        id: "sample-shanghai",
        name: "Shanghai",
        taxPct: 12,
        socialPct: 10.5,
        housingPct: 7,
    });
}
