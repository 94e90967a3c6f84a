import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "@/hooks/useColors";

export function Divider(): ReactElement {
    return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}

/** Stacks its children with a divider between each pair. */
export function DividedGroup({ children }: { children: ReactNode }): ReactElement {
    return (
        <View>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <Divider />}
                        {child}
                    </Fragment>
                ))}
        </View>
    );
}
