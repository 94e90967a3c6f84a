import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DividedGroup } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { EditScope } from "@/utils/events";

interface ScopeRequest {
    action: "save" | "delete";
    scopes: readonly EditScope[];
    resolve: (scope: EditScope | null) => void;
}

interface ScopePrompt {
    /** Asks which occurrences of a series `action` applies to. Resolves to null if the user closes the sheet. */
    requestScope: (action: ScopeRequest["action"], scopes: readonly EditScope[]) => Promise<EditScope | null>;
    scopeSheet: ReactNode;
}

export function useScopePrompt(): ScopePrompt {
    const { t } = useTranslation();
    const [request, setRequest] = useState<ScopeRequest>();

    function resolveRequest(scope: EditScope | null): void {
        setRequest(undefined);
        request?.resolve(scope);
    }

    return {
        requestScope: (action, scopes) => new Promise((resolve) => setRequest({ action, scopes, resolve })),
        scopeSheet: request && (
            <Sheet title={t(`eventEditor.scope.${request.action}`)} onClose={() => resolveRequest(null)}>
                <DividedGroup>
                    {request.scopes.map((scope) => (
                        <ListRow
                            key={scope}
                            label={t(`eventEditor.scope.${scope}`)}
                            isDestructive={request.action === "delete"}
                            onPress={() => resolveRequest(scope)}
                        />
                    ))}
                </DividedGroup>
            </Sheet>
        ),
    };
}
