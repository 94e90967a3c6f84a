import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

interface OptionRowProps {
    label: string;
    detail?: string;
    isSelected: boolean;
    onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ label, detail, isSelected, onPress }: OptionRowProps): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            role="radio"
            aria-label={label}
            accessibilityHint={detail}
            aria-checked={isSelected}
            onPress={() => onPress()}>
            <ListRow
                label={label}
                accessory={
                    <>
                        {isSelected && <CheckIcon size={ICON_SIZE.md} color={colors.accentText} />}
                        {detail ? <AppText variant="caption">{detail}</AppText> : null}
                    </>
                }
            />
        </Touchable>
    );
}
