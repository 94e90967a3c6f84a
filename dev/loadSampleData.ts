import type { Services } from "@/api/services";

interface SampleDataModule {
    insertSampleData: (services: Services) => Promise<void>;
}

const sampleDataModules = require.context("./sampleData");

export async function loadSampleData(services: Services): Promise<void> {
    for (const modulePath of sampleDataModules.keys()) {
        await sampleDataModules<SampleDataModule>(modulePath).insertSampleData(services);
    }
}
