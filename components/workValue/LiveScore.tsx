import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useRate } from "@/hooks/useRates";
import { getScoringPair, type JobInput, jobTermsSchema, scoreJob } from "@/utils/jobEvaluations";
import { calculateRealWage } from "@/utils/workValue";

import { useHomePrices } from "./useHomePrices";

export function LiveScore({ control }: { control: Control<JobInput> }): ReactElement {
    const { t } = useTranslation();
    const { formatMoney } = useFormatter();
    const { formatScore } = useHomePrices();
    const [countryCode, currency] = useWatch({ control, name: ["countryCode", "currency"] });
    const { cachedRate } = useRate(getScoringPair({ countryCode, currency }));
    const terms = jobTermsSchema.safeParse(useWatch({ control })).data;
    const score = terms ? scoreJob(terms, cachedRate?.rate).score : null;
    const scoreText = formatScore(score);
    const realHourly = terms && calculateRealWage(terms).realHourly;
    const isNegative = realHourly !== undefined && realHourly <= 0;
    const scoreColor = isNegative ? "error" : "accentText";

    return (
        <Row accessible role="group" aria-label={`${t("workValue.score")}, ${scoreText}`} gap="md">
            <Row grows wraps style={{ columnGap: SPACING.sm }}>
                <AppText variant="label">{t("workValue.score")}</AppText>
                {realHourly !== undefined && (
                    <AppText variant="caption" color={isNegative ? "error" : undefined}>
                        {t("workValue.hourly", { wage: formatMoney(realHourly, currency) })}
                    </AppText>
                )}
            </Row>
            <AppText variant="largeFigure" color={score === null ? "secondaryText" : scoreColor}>
                {scoreText}
            </AppText>
        </Row>
    );
}
