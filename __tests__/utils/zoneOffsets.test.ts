import { setTimeZone } from "@/test/timeZones";
import { resolveDeviceZone } from "@/utils/zoneOffsets";

test("a device zone that Intl accepts is kept", () => {
    expect(resolveDeviceZone("Europe/Vienna", 2027)).toBe("Europe/Vienna");
});

test.each([
    ["GMT+08:00", "Asia/Shanghai", "Etc/GMT-8"],
    ["GMT+05:30", "Asia/Kolkata", "Asia/Calcutta"],
    [null, "Pacific/Auckland", "Pacific/Auckland"],
])("the device zone %s with the offsets of %s becomes %s", (deviceZone, localZone, expectedZone) => {
    setTimeZone(localZone);

    expect(resolveDeviceZone(deviceZone, 2027)).toBe(expectedZone);
});
