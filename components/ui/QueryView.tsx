import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** Most reads finish within a frame, and a spinner shown for that long would only flicker. */
const SPINNER_DELAY_MS = 300;

function LoadingIndicator(): ReactElement | null {
    const { t } = useTranslation();
    const colors = useColors();
    const [isVisible, setIsVisible] = useState(false);
    useEffect(() => {
        const timeout = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
        return () => clearTimeout(timeout);
    }, []);
    return isVisible ? (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} style={styles.spinner} />
    ) : null;
}

interface QueryViewProps<Data> {
    query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
    children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
    const { t } = useTranslation();
    if (query.isError) {
        return (
            <EmptyState
                icon={WarningCircleIcon}
                title={t("errors.readFailed.title")}
                message={t("errors.readFailed.message")}>
                <Button label={t("common.retry")} variant="secondary" onPress={query.refetch} />
            </EmptyState>
        );
    }
    return query.data === undefined ? <LoadingIndicator /> : children(query.data);
}

const styles = StyleSheet.create({
    spinner: { padding: SPACING.xxl },
});
