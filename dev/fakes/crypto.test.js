import { createFakeCrypto } from "./crypto";

test("computes the SHA-256 digest that the server stores", async () => {
    expect(await createFakeCrypto().hashSha256("+12025550143")).toBe(
        "54af34308301e43f00650baaeb6cf4925b942201d74191b26d48292cfec907fd",
    );
});

test("creates a version 4 UUID", () => {
    expect(createFakeCrypto().createUuid()).toMatch(
        /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
    );
});
