import { useQueryClient } from "@tanstack/react-query";

import type { Services } from "@/api/services";

import { invalidateResources, type Resource } from "./queryKeys";
import { useWrite } from "./useWrite";

export interface Toggle {
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

interface ToggleState {
    /** A list can reuse a row for another record while a write is pending. */
    recordId: string;
    isChecked: boolean;
    saveState: (services: Services, isChecked: boolean) => Promise<void>;
}

/** Returns the props of a Checkbox that shows a tap at once, and `storedState` again if the write fails. */
export function useToggle(storedState: ToggleState, changedResources: Resource[]): Toggle {
    const queryClient = useQueryClient();
    const { mutate, isPending, variables } = useWrite(async (services, { isChecked, saveState }: ToggleState) => {
        await saveState(services, isChecked);
        // The write stays pending until `storedState` has been read again.
        await invalidateResources(queryClient, changedResources);
    }, []);
    const shownState = isPending && variables.recordId === storedState.recordId ? variables : storedState;
    return { isChecked: shownState.isChecked, onChange: (isChecked) => mutate({ ...storedState, isChecked }) };
}
