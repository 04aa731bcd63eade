import { sendRequest } from "./httpClient";

test("a request has a timeout of 10 s by default", async () => {
    const httpAdapter = jest.fn(async () => ({ status: 204 }));

    await sendRequest({ serverUrl: "https://api.example.org", httpAdapter }, { url: "/health" });

    expect(httpAdapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});
