import { blendColors } from "@/constants/colors";

test("a colour at 20% on white keeps a fifth of each channel's distance from white", () => {
    expect(blendColors("#0064FF", "#FFFFFF", 0.2)).toBe("rgb(204,224,255)");
});
