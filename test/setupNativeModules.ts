import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));

// Jest has no layout engine, so FlashList is given a viewport and a row size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// Jest has no native view handles, which every bottom sheet warns about.
const printWarning = console.warn;
console.warn = (message, ...details) => {
    if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};
