import { Children, type ReactElement, type ReactNode } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { useIsCompact } from "@/hooks/useIsCompact";

/** Puts fields side by side in equal columns, or stacks them where their labels would not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
    const isCompact = useIsCompact();
    if (isCompact) return <Column gap="lg">{children}</Column>;
    return (
        <Row gap="sm" align="flex-start">
            {Children.map(children, (child) => child && <Column grows>{child}</Column>)}
        </Row>
    );
}
