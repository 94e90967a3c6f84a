/** An illustration brings its own background, so it has the same colours in both colour schemes. */
export const ILLUSTRATION_BACKGROUNDS = { violet: "#E3D7FF", blue: "#C9E4FF", pink: "#FFDCEF" };

export const ILLUSTRATION_COLORS = {
    skin: "#F2B48C",
    skinShade: "#DC9568",
    blush: "#F0668F",
    ink: "#2A1F52",
    shirt: "#854DFF",
    shirtShade: "#6630DB",
    shirtTrim: "#C0A5FF",
    highlight: "#FFFFFF",
    arrow: "#2091F4",
};
