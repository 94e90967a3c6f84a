import { type ReactElement, type ReactNode, useCallback, useState } from "react";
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

/** Contains the SheetHost, because sheets request confirmations and a confirmation is itself a sheet. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const [request, setRequest] = useState<ConfirmRequest>();
    const requestConfirmation = useCallback<RequestConfirmation>(
        (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
        [],
    );

    function resolveRequest(isConfirmed: boolean): void {
        setRequest(undefined);
        request?.resolve(isConfirmed);
    }

    return (
        <ConfirmContext value={requestConfirmation}>
            <SheetHost>
                {children}
                {request && (
                    <Sheet title={request.title} onClose={() => resolveRequest(false)}>
                        <AppText>{request.message}</AppText>
                        <Row gap="sm" align="stretch">
                            <Button
                                grows
                                variant="secondary"
                                label={request.cancelLabel ?? t("common.cancel")}
                                onPress={() => resolveRequest(false)}
                            />
                            <Button
                                grows
                                variant={request.isDestructive ? "destructive" : "primary"}
                                label={request.confirmLabel}
                                onPress={() => resolveRequest(true)}
                            />
                        </Row>
                    </Sheet>
                )}
            </SheetHost>
        </ConfirmContext>
    );
}
