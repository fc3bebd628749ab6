import { PAGE_SIZE } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { test } from "@lapwing/dev/test/backendTest";
import { expect } from "vitest";
import { areFriends } from "./friends.repository";

const buildIdInput = ({ id }) => ({ params: { id } });
const getNames = (athletes) => athletes.map(({ displayName }) => displayName);
const searchAthletes = (viewer, name) => viewer.call("searchAthletes", { query: { name } });
const listFriendNames = async (viewer) => getNames((await viewer.call("listFriends", { query: {} })).items);

test("a request becomes a friendship only when its recipient accepts it", async ({ ana, ben, backend }) => {
    await ana.call("sendFriendRequest", buildIdInput(ben));
    await ana.call("sendFriendRequest", buildIdInput(ben));
    expect(await ana.call("listFriendRequests", {})).toEqual([
        { id: ben.id, displayName: "Ben", avatarKey: null, relation: "requestSent" },
    ]);
    expect(await ben.call("listFriendRequests", {})).toMatchObject([{ id: ana.id, relation: "requestReceived" }]);
    expect((await ana.send("acceptFriendRequest", buildIdInput(ben))).status).toBe(404);
    expect(await areFriends(backend.database, ana.id, ben.id)).toBe(false);

    await ben.call("acceptFriendRequest", buildIdInput(ana));
    expect([await listFriendNames(ana), await listFriendNames(ben)]).toEqual([["Ben"], ["Ana"]]);
    expect(await searchAthletes(ana, "ben")).toMatchObject([{ relation: "friend" }]);
    expect(await areFriends(backend.database, ana.id, ben.id)).toBe(true);
});

test("declining and removing apply to both athletes", async ({ ana, ben }) => {
    await ana.call("sendFriendRequest", buildIdInput(ben));
    await ben.call("removeFriend", buildIdInput(ana));
    expect(await ana.call("listFriendRequests", {})).toEqual([]);

    await makeFriends(ana, ben);
    await ana.call("removeFriend", buildIdInput(ben));
    expect(await listFriendNames(ben)).toEqual([]);
    expect((await ana.send("removeFriend", buildIdInput(ben))).status).toBe(404);
});

test("concurrent requests in both directions make one friendship", async ({ ana, ben }) => {
    await Promise.all([
        ana.call("sendFriendRequest", buildIdInput(ben)),
        ben.call("sendFriendRequest", buildIdInput(ana)),
    ]);
    expect([await listFriendNames(ana), await listFriendNames(ben)]).toEqual([["Ben"], ["Ana"]]);
});

test("the own id and an unknown id are refused", async ({ ana }) => {
    for (const routeName of ["sendFriendRequest", "acceptFriendRequest", "blockAthlete", "unblockAthlete"]) {
        for (const id of [ana.id, crypto.randomUUID()]) {
            expect((await ana.send(routeName, { params: { id } })).status).toBe(404);
        }
    }
});

test("search ignores case, accents and spacing, and treats wildcards as text", async ({ ana, backend }) => {
    for (const name of ["Chloé Martin", "Martina Rossi", "田中 恵美", "100% Trail"]) await signInAthlete(backend, name);
    const searchNames = async (name) => getNames(await searchAthletes(ana, name));
    expect(await searchNames("  CHLOE   mar")).toEqual(["Chloé Martin"]);
    expect(await searchNames("martin")).toEqual(["Martina Rossi", "Chloé Martin"]);
    expect(await searchNames("恵美")).toEqual(["田中 恵美"]);
    expect(await searchNames("00%")).toEqual(["100% Trail"]);
    for (const name of ["%", "___", "\\", "\u0301", "Ana"]) expect(await searchNames(name)).toEqual([]);
});

test("a block ends the friendship and hides each from the other until it is removed", async ({ ana, ben }) => {
    await makeFriends(ana, ben);
    await ana.call("blockAthlete", buildIdInput(ben));
    expect(getNames((await ana.call("listBlockedAthletes", { query: {} })).items)).toEqual(["Ben"]);
    expect((await ben.send("unblockAthlete", buildIdInput(ana))).status).toBe(404);
    for (const [viewer, other] of [
        [ana, ben],
        [ben, ana],
    ]) {
        expect(await listFriendNames(viewer)).toEqual([]);
        expect(await searchAthletes(viewer, other.displayName)).toEqual([]);
        expect((await viewer.send("sendFriendRequest", buildIdInput(other))).status).toBe(404);
    }

    await ana.call("unblockAthlete", buildIdInput(ben));
    expect(await searchAthletes(ben, "Ana")).toMatchObject([{ relation: "none" }]);
});

test("a deleted account is in no list", async ({ ana, ben, backend }) => {
    await makeFriends(ana, ben);
    await backend.database.updateTable("users").set({ deletedAt: new Date() }).where("id", "=", ben.id).execute();
    expect(await listFriendNames(ana)).toEqual([]);
    expect(await searchAthletes(ana, "Ben")).toEqual([]);
    expect(await areFriends(backend.database, ana.id, ben.id)).toBe(false);
});

test("friends are paged by name", async ({ ana, backend }) => {
    const names = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Runner ${index + 10}`);
    await Promise.all(names.map(async (name) => makeFriends(await signInAthlete(backend, name), ana)));
    const firstPage = await ana.call("listFriends", { query: {} });
    const lastPage = await ana.call("listFriends", { query: { cursor: firstPage.nextCursor } });
    expect(getNames([...firstPage.items, ...lastPage.items])).toEqual(names);
    expect(lastPage.nextCursor).toBeNull();
});
