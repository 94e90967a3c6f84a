import { router } from "expo-router";

/** Without `body`, the composer continues the draft. */
export function openComposer(body?: string): void {
    router.navigate({ pathname: "/delayed-send/compose", params: body ? { body } : {} });
}

export function openMessage(id: string): void {
    router.navigate({ pathname: "/delayed-send/[id]", params: { id } });
}
