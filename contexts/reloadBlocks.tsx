import { type Dispatch, type ReactElement, type ReactNode, type SetStateAction, useEffect, useState } from "react";

import { createRequiredContext } from "./createRequiredContext";

const [IsBlockedContext, useIsReloadBlocked] = createRequiredContext<boolean>("IsBlockedContext");
const [SetBlockCountContext, useSetBlockCount] =
    createRequiredContext<Dispatch<SetStateAction<number>>>("SetBlockCountContext");

export { useIsReloadBlocked };

/** Postpones a reload of the app while `hasUnsavedInput` is true and the calling component is mounted. */
export function useReloadBlock(hasUnsavedInput: boolean): void {
    const setBlockCount = useSetBlockCount();
    useEffect(() => {
        if (!hasUnsavedInput) return;
        setBlockCount((count) => count + 1);
        return () => setBlockCount((count) => count - 1);
    }, [hasUnsavedInput, setBlockCount]);
}

export function ReloadBlocksProvider({ children }: { children: ReactNode }): ReactElement {
    const [blockCount, setBlockCount] = useState(0);
    return (
        <SetBlockCountContext value={setBlockCount}>
            <IsBlockedContext value={blockCount > 0}>{children}</IsBlockedContext>
        </SetBlockCountContext>
    );
}
