import { type Palette, PALETTES } from "@/constants/colors";
import { usePreferences } from "@/contexts/preferences";

export function useColors(): Palette {
    return PALETTES[usePreferences().colorScheme];
}
