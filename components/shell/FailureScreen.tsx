import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

interface FailureScreenProps {
    title: string;
    message: string;
    onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyState icon={WarningCircleIcon} title={title} message={message}>
                <Button label={t("common.retry")} onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
