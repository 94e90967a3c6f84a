import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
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
    const scoreText = formatScore(terms ? scoreJob(terms, cachedRate?.rate).score : null);
    const realHourly = terms && calculateRealWage(terms).realHourly;
    const isNegative = realHourly !== undefined && realHourly <= 0;

    return (
        <Row accessible role="group" aria-label={`${t("workValue.score")}, ${scoreText}`} gap="md">
            <Column grows>
                <AppText variant="label">
                    {t("workValue.score")}
                    {realHourly !== undefined && (
                        <AppText
                            variant="caption"
                            color={
                                isNegative ? "error" : undefined
                            }>{` · ${t("workValue.hourly", { wage: formatMoney(realHourly, currency) })}`}</AppText>
                    )}
                </AppText>
            </Column>
            <AppText variant="largeFigure" color={isNegative ? "error" : "accentText"}>
                {scoreText}
            </AppText>
        </Row>
    );
}
