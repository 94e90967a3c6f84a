import "i18next";
import "react-native-svg";

import type { Messages } from "@/constants/translations";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: Messages };
    }
}

// Phosphor's per-icon modules are TSX source that passes className to Svg.
declare module "react-native-svg" {
    interface SvgProps {
        className?: string;
    }
}
