import { createRequiredContext } from "./createRequiredContext";

export interface ConfirmOptions {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** Shows a confirmation sheet and resolves to true if the user confirms. */
export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const [ConfirmContext, useConfirm] = createRequiredContext<RequestConfirmation>("ConfirmContext");
