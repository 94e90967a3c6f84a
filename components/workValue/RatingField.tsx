import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { type JobInput, RATINGS, type RatingName } from "@/utils/jobEvaluations";

interface RatingFieldProps {
    control: Control<JobInput>;
    name: RatingName;
}

export function RatingField({ control, name }: RatingFieldProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { value, onChange } = useController({ control, name }).field;
    const label = t(`workValue.fields.${name}`);
    return (
        <Column gap="xs">
            <Row justify="space-between">
                <AppText variant="caption">{label}</AppText>
                <AppText variant="label" color="accentText">
                    {t(`workValue.ratings.${name}.${value}`)}
                </AppText>
            </Row>
            <Row role="radiogroup" aria-label={label} gap="sm">
                {RATINGS.map((rating) => (
                    <Touchable
                        key={rating}
                        role="radio"
                        aria-label={`${label} ${rating}, ${t(`workValue.ratings.${name}.${rating}`)}`}
                        aria-checked={rating === value}
                        onPress={() => onChange(rating)}
                        style={[styles.option, { backgroundColor: rating === value ? colors.accent : colors.surface }]}>
                        <AppText variant="figure" align="center" color={rating === value ? "onAccent" : "text"}>
                            {rating}
                        </AppText>
                    </Touchable>
                ))}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    option: { flex: 1, borderRadius: RADIUS.control },
});
