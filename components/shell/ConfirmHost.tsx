import { usePathname } from "expo-router";
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHost } from "@/components/ui/SheetHost";
import { ConfirmContext, type ConfirmOptions, type RequestConfirmation } from "@/contexts/confirm";

interface ConfirmRequest extends ConfirmOptions {
    resolve: (isConfirmed: boolean) => void;
}

interface ConfirmSheetProps {
    request: ConfirmRequest;
    onAnswer: (isConfirmed: boolean) => void;
}

/** Declines `request` if its screen is left, as happens when a notification is pressed. */
function ConfirmSheet({ request, onAnswer }: ConfirmSheetProps): ReactElement {
    const { t } = useTranslation();
    const pathname = usePathname();
    const [initialPathname] = useState(pathname);

    useEffect(() => {
        if (pathname !== initialPathname) onAnswer(false);
    }, [pathname, initialPathname, onAnswer]);

    return (
        <Sheet title={request.title} onClose={() => onAnswer(false)}>
            <AppText>{request.message}</AppText>
            <Row gap="sm" align="stretch">
                <Button
                    grows
                    variant="secondary"
                    label={request.cancelLabel ?? t("common.cancel")}
                    onPress={() => onAnswer(false)}
                />
                <Button
                    grows
                    variant={request.isDestructive ? "destructive" : "primary"}
                    label={request.confirmLabel}
                    onPress={() => onAnswer(true)}
                />
            </Row>
        </Sheet>
    );
}

/** Contains the SheetHost, because sheets request confirmations and a confirmation is itself a sheet. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
    const [request, setRequest] = useState<ConfirmRequest>();
    const requestConfirmation = useCallback<RequestConfirmation>(
        (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
        [],
    );

    // A request that another one replaces is declined. Resolving an answered request again has no effect.
    useEffect(() => () => request?.resolve(false), [request]);

    function resolveRequest(isConfirmed: boolean): void {
        setRequest(undefined);
        request?.resolve(isConfirmed);
    }

    return (
        <ConfirmContext value={requestConfirmation}>
            <SheetHost>
                {children}
                {request && <ConfirmSheet request={request} onAnswer={resolveRequest} />}
            </SheetHost>
        </ConfirmContext>
    );
}
