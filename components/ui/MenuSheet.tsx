import type { ReactElement } from "react";

import { DividedGroup } from "./Divider";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem extends ListRowProps {
    onPress: () => void;
}

interface MenuSheetProps {
    title: string;
    items: MenuItem[];
    onClose: () => void;
}

/** A list of actions. Pressing one closes the sheet and then runs it. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
    function selectItem(item: MenuItem): void {
        onClose();
        item.onPress();
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <DividedGroup>
                {items.map((item, index) => (
                    <ListRow key={index} {...item} onPress={() => selectItem(item)} />
                ))}
            </DividedGroup>
        </Sheet>
    );
}
