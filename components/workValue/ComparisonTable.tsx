import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DividedGroup } from "@/components/ui/Divider";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { useHasLargeText } from "@/hooks/useHasLargeText";

import type { ComparisonRow } from "./useComparisonReport";

interface ComparisonTableProps {
    titles: string[];
    rows: ComparisonRow[];
}

export function ComparisonTable({ titles, rows }: ComparisonTableProps): ReactElement {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const cellStyle = hasLargeText ? styles.halfWidthCell : styles.cell;

    function describeRow({ label, cells }: ComparisonRow): string {
        const cellTexts = cells.map(
            ({ text, isBetter }, index) =>
                `${titles[index]} ${text}${isBetter ? ` (${t("workValue.compare.better")})` : ""}`,
        );
        return [label, ...cellTexts].join(", ");
    }

    return (
        <DividedGroup>
            <Row aria-hidden gap="sm" align="flex-end" justify="flex-end" style={styles.row}>
                {titles.map((title, index) => (
                    <AppText key={index} variant="label" numberOfLines={2} align="right" style={cellStyle}>
                        {title}
                    </AppText>
                ))}
            </Row>
            {rows.map((row) => (
                <Row
                    key={row.label}
                    accessible
                    role="group"
                    aria-label={describeRow(row)}
                    gap="sm"
                    wraps={hasLargeText}
                    style={styles.row}>
                    <AppText variant="caption" style={hasLargeText ? styles.fullWidthLabel : styles.label}>
                        {row.label}
                    </AppText>
                    {row.cells.map(({ text, isBetter }, index) => (
                        <AppText key={index} variant={isBetter ? "figure" : "body"} align="right" style={cellStyle}>
                            {text}
                        </AppText>
                    ))}
                </Row>
            ))}
        </DividedGroup>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.md },
    label: { flex: 1 },
    cell: { width: "29%" },
    fullWidthLabel: { width: "100%" },
    halfWidthCell: { flexGrow: 1, flexBasis: "40%" },
});
