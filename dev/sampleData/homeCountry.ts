import type { Services } from "@/api/services";
import { updateSettings } from "@/api/updateSettings";

export function insertSampleData(services: Services): Promise<void> {
    return updateSettings(services, { homeCountryCode: "DE" });
}
