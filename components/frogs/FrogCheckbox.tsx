import type { ReactElement } from "react";

import { Checkbox } from "@/components/ui/Checkbox";
import { useFrogToggle } from "@/hooks/useFrogs";
import type { Frog } from "@/utils/frogs";

export function FrogCheckbox({ frog }: { frog: Frog }): ReactElement {
    const toggle = useFrogToggle(frog);
    return <Checkbox label={frog.text} {...toggle} />;
}
