import { router } from "expo-router";

export function openNewJob(): void {
    router.navigate("/work-value/new");
}

export function openComparison(firstId: string, secondId: string): void {
    router.navigate({ pathname: "/work-value/compare", params: { firstId, secondId } });
}
