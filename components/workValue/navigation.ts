import { router } from "expo-router";

export function openNewJob(): void {
    router.navigate("/work-value/new");
}

export function openJob(id: string): void {
    router.navigate({ pathname: "/work-value/[id]", params: { id } });
}

export function openComparison(firstId: string, secondId: string): void {
    router.navigate({ pathname: "/work-value/compare", params: { firstId, secondId } });
}
