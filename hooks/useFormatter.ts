import { usePreferences } from "@/contexts/preferences";
import type { Formatter } from "@/utils/formatter";

export function useFormatter(): Formatter {
    return usePreferences().formatter;
}
