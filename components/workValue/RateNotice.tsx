import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { FormSheet } from "@/components/inputs/FormSheet";
import { NumberField } from "@/components/inputs/NumberField";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Flex";
import { useColors } from "@/hooks/useColors";
import { useRate, useSaveManualRate } from "@/hooks/useRates";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type CurrencyPair, rateInputSchema } from "@/utils/rates";

function ManualRateSheet({ pair, onClose }: { pair: CurrencyPair; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(rateInputSchema, { ...pair, rate: undefined });
    const saveRate = useSaveManualRate();
    return (
        <FormSheet title={t("workValue.rate.sheetTitle")} form={form} onSubmit={saveRate.mutateAsync} onClose={onClose}>
            <NumberField control={form.control} name="rate" label={t("workValue.rate.field", pair)} unit={pair.quote} />
        </FormSheet>
    );
}

/** Fetches a missing rate. If that fails, it says why and lets the user retry or enter the rate. */
export function RateNotice({ pair }: { pair: CurrencyPair }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { status, retryFetch } = useRate(pair);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const actions = [
        { label: t("common.retry"), onPress: retryFetch },
        { label: t("workValue.rate.enter"), onPress: () => setIsSheetOpen(true) },
    ];
    return (
        <>
            {status === "offline" || status === "unsupported" ? (
                <Banner icon={CloudSlashIcon} message={t(`workValue.rate.${status}`, pair)} actions={actions} />
            ) : (
                <Row gap="sm">
                    <ActivityIndicator aria-hidden color={colors.accent} />
                    <AppText variant="caption">{t("workValue.rate.loading")}</AppText>
                </Row>
            )}
            {isSheetOpen && <ManualRateSheet pair={pair} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
