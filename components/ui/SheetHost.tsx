import { PortalProvider } from "@gorhom/portal";
import {
    type Dispatch,
    type ReactElement,
    type ReactNode,
    type SetStateAction,
    useEffect,
    useId,
    useState,
} from "react";

import { createRequiredContext } from "@/contexts/createRequiredContext";

import { Column } from "./Flex";

type SheetStack = [openSheetIds: string[], setOpenSheetIds: Dispatch<SetStateAction<string[]>>];

const [SheetStackContext, useSheetStack] = createRequiredContext<SheetStack>("SheetStackContext");

/** Registers the calling sheet as open, and returns whether it is the topmost one. */
export function useIsTopSheet(): boolean {
    const sheetId = useId();
    const [openSheetIds, setOpenSheetIds] = useSheetStack();
    useEffect(() => {
        setOpenSheetIds((ids) => [...ids, sheetId]);
        return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
    }, [sheetId, setOpenSheetIds]);
    return openSheetIds.at(-1) === sheetId;
}

/** Renders open sheets above `children`, and hides `children` from screen readers while there is one. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
    const sheetStack = useState<string[]>([]);
    const [openSheetIds] = sheetStack;
    return (
        <SheetStackContext value={sheetStack}>
            <PortalProvider>
                <Column grows collapsable={false} aria-hidden={openSheetIds.length > 0}>
                    {children}
                </Column>
            </PortalProvider>
        </SheetStackContext>
    );
}
