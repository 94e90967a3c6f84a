import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "./FailureScreen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    return <FailureScreen title={t("errors.crash.title")} message={t("errors.crash.message")} onRetry={retry} />;
}
