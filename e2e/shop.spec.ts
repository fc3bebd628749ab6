import { seedCatalogue } from "@lapwing/dev/server/demo/seedCatalogue";
import { seedOrders } from "@lapwing/dev/server/demo/seedOrders";
import { insertProduct } from "@lapwing/dev/server/testShop";
import { TEST_CARDS } from "@lapwing/dev/shared/testCards";
import { sql } from "kysely";
import { expect, test } from "./support/fixtures";

const JACKET_STOCK = 14;

const runSql = async ({ database }, script) => (await sql.raw(script).execute(database)).rows;
const listStatuses = async (backend) => (await runSql(backend, "SELECT status FROM orders")).map((row) => row.status);

async function getJacketStock(backend) {
    const script =
        "SELECT stock FROM product_variants JOIN products ON products.id = product_id WHERE name ~ 'Jacket' AND size = 'M'";
    return (await runSql(backend, script))[0].stock;
}

/** Ends on the cart, which holds the jacket from Home's ad in size M. */
async function fillCart(phone, backend, regionCode = "DE") {
    await seedCatalogue({ backend });
    await phone.signIn("Ana Ribeiro", { regionCode });
    await phone.tapButton(/Squall Rain Jacket/);
    await phone.tapChip("M");
    await phone.tapButton("Add to cart");
    await phone.tapButton("View cart");
}

async function openPayment(phone, backend) {
    await fillCart(phone, backend);
    await phone.tapButton("Check out");
    await phone.fillField("Street address", "Kiebitzweg 12");
    await phone.fillField("Postal code", "04109");
    await phone.fillField("Town or city", "Leipzig");
    await phone.tapButton("Continue to payment");
}

async function submitCard(phone, { number }, amount = "€123.00") {
    await phone.fillField("Card number", number);
    await phone.tapButton(`Pay ${amount}`);
}

async function pickCountry(phone, name) {
    await phone.tapButton(/Country or region/);
    await phone.fillField("Search countries", name);
    await phone.page.getByRole("dialog").getByRole("button", { name }).first().click();
}

test("an athlete browses by category and search, and sees pictures, sizes and stock", async ({ phone, backend }) => {
    await seedCatalogue({ backend });
    await phone.signIn();
    await phone.getButton(/Squall Rain Jacket/).scrollIntoViewIfNeeded();
    await expect(phone.getText("Ad · from Lapwing")).toBeVisible();
    await phone.checkScreen("shop-ad");
    await phone.tapButton("Visit shop");
    await expect(phone.getText("€139.00")).toBeVisible();
    await phone.checkScreen("shop");

    await phone.tapChip("Accessories");
    await expect(phone.getButton(/Frost Gloves.*Sold out/)).toBeVisible();
    await phone.fillField("Search gear", " RAIN jack");
    await expect(phone.getText("No gear found")).toBeVisible();
    await phone.tapChip("All");
    await phone.tapButton(/Squall Rain Jacket/);

    await expect(phone.getButton("Choose a size")).toBeDisabled();
    await expect(phone.page.getByRole("radio", { name: "XS, sold out" })).toBeDisabled();
    await phone.tapChip("L");
    await expect(phone.getText("Only 3 left")).toBeVisible();
    await phone.checkScreen("shop-product");
    await phone.tapChip(/picture 3 of 3/);
    await expect(phone.page.getByRole("radio", { name: /picture 3 of 3/ })).toBeChecked();
    for (const label of ["Add to cart", "Add another", "Add another"]) await phone.tapButton(label);
    await expect(phone.getButton("Add another")).toBeDisabled();
    await expect(phone.getButton("Cart, 3 items")).toBeVisible();
});

test("a purchase in the local currency, with an address form that follows the country", async ({ phone, backend }) => {
    await fillCart(phone, backend, "GB");
    await phone.tapButton("One more Squall Rain Jacket");
    await expect(phone.getText("£204.00")).toHaveCount(2);
    await phone.checkScreen("shop-cart");
    await phone.tapButton("Check out");

    await pickCountry(phone, "Mongolia");
    await expect(phone.getText("Sorry, we don't deliver to Mongolia yet.")).toBeVisible();
    await expect(phone.getButton("Continue to payment")).toBeDisabled();
    await pickCountry(phone, "United Arab Emirates");
    await expect(phone.page.getByRole("textbox", { name: "Emirate" })).toBeVisible();
    await expect(phone.page.getByRole("textbox", { name: /code/ })).toHaveCount(0);
    await pickCountry(phone, "United Kingdom");
    await phone.fillField("Street address", "12 Plover Row");
    await phone.fillField("Post town", "London");
    await phone.fillField("Postcode", "sw1");
    await phone.tapButton("Continue to payment");
    await expect(phone.getText("Enter a valid code for this country.")).toBeVisible();
    await phone.checkScreen("shop-address");
    await phone.fillField("Postcode", " sw1a1aa");
    await phone.tapButton("Continue to payment");

    await expect(phone.getText("SW1A 1AA")).toBeVisible();
    await expect(phone.getButton("Pay by card")).toBeEnabled();
    await phone.checkScreen("shop-payment");
    await phone.tapButton("Pay by card");
    await submitCard(phone, TEST_CARDS.approved, "£210.00");
    await expect(phone.getText("Thanks for your order!")).toBeVisible();
    await phone.checkScreen("shop-order-paid");

    expect(backend.stripe.account.listCharges()).toMatchObject([{ amount: 21_000, currency: "gbp" }]);
    expect(await getJacketStock(backend)).toBe(JACKET_STOCK - 2);
    await expect.poll(() => backend.mailer.messages.at(-1).subject).toBe("Your Lapwing order 1001 is confirmed");
    await phone.tapButton("Back");
    await phone.tapButton("Cart");
    await expect(phone.getText("Your cart is empty")).toBeVisible();
});

test("AC-12 a declined card shows the order as failed and leaves stock unchanged", async ({ phone, backend }) => {
    await openPayment(phone, backend);
    await phone.tapButton("Pay by card");
    await submitCard(phone, TEST_CARDS.declined);
    await expect(phone.getText("Your card was declined.")).toBeVisible();
    await phone.checkScreen("shop-card-sheet");
    await phone.tapButton("Close");
    await expect(phone.getText("Payment failed. Your bank declined the card.")).toBeVisible();
    await phone.checkScreen("shop-declined");

    for (const nextButton of ["Continue to payment", "Check out", "Cart, 1 item"]) {
        await phone.tapButton("Back");
        await expect(phone.getButton(nextButton)).toBeVisible();
    }
    await phone.tapButton("Orders");
    await phone.tapButton(/Order 1001.*Failed/);
    await expect(phone.getText("Your bank declined the card. You haven't been charged.")).toBeVisible();
    await phone.checkScreen("shop-order-failed");
    expect(await listStatuses(backend)).toEqual(["failed"]);
    expect(await getJacketStock(backend)).toBe(JACKET_STOCK);
    await expect.poll(() => runSql(backend, "SELECT FROM stock_reservations")).toEqual([]);
});

test("a second card after a decline pays the same order", async ({ phone, backend }) => {
    await openPayment(phone, backend);
    await phone.tapButton("Pay by card");
    await submitCard(phone, TEST_CARDS.insufficientFunds);
    await expect(phone.getText("Your card has insufficient funds.")).toBeVisible();
    await phone.tapButton("Close");
    await expect(phone.getText("The card doesn't have enough funds.")).toBeVisible();
    await phone.tapButton("Try another card");
    await submitCard(phone, TEST_CARDS.approved);
    await expect(phone.getText("Thanks for your order!")).toBeVisible();
    expect(await listStatuses(backend)).toEqual(["paid"]);
    expect(backend.stripe.account.intents.size).toBe(1);
});

test("3-D Secure charges only after the bank approves", async ({ phone, backend }) => {
    await openPayment(phone, backend);
    await phone.tapButton("Pay by card");
    await submitCard(phone, TEST_CARDS.threeDSecure);
    await phone.tapButton("Refuse");
    await expect.poll(() => listStatuses(backend)).toEqual(["failed"]);
    await submitCard(phone, TEST_CARDS.threeDSecure);
    expect(backend.stripe.account.listCharges()).toEqual([]);
    await phone.tapButton("Approve");
    await expect(phone.getText("Thanks for your order!")).toBeVisible();
    expect(await getJacketStock(backend)).toBe(JACKET_STOCK - 1);
});

test("a paid order is canceled and refunded, and a shipped one shows its tracking", async ({ phone, backend }) => {
    await seedCatalogue({ backend });
    await seedOrders({ backend, demoAthlete: await phone.signIn() });
    await phone.tapButton("Visit shop");
    await phone.tapButton("Orders");
    await expect(phone.getText("Order 1003")).toBeVisible();
    await phone.checkScreen("shop-orders");
    await phone.tapButton(/Order 1001.*Shipped/);
    await expect(phone.getText("00340434161094042557")).toBeVisible();
    await expect(phone.getText("shop@example.com")).toBeVisible();
    await expect(phone.getButton("Cancel order")).toHaveCount(0);
    await phone.checkScreen("shop-order-shipped");

    await phone.tapButton("Back");
    await phone.tapButton(/Order 1003.*Paid/);
    await phone.tapButton("Cancel order");
    await expect(phone.getText("We'll refund €32.00 to your card.")).toBeVisible();
    await phone.tapButton("Cancel order");
    await expect(phone.getText("We've refunded €32.00")).toBeVisible();
    await phone.checkScreen("shop-order-refunded");
    expect(backend.stripe.account.refunds.at(-1)).toMatchObject({ amount: 3200 });
    await phone.tapButton("Back");
    await expect(phone.getButton(/Order 1003.*Refunded/)).toBeVisible();
});

test("the cart and address survive a restart, and changes are explained before payment", async ({ phone, backend }) => {
    await openPayment(phone, backend);
    await expect(phone.getButton("Pay by card")).toBeEnabled();
    await runSql(backend, "UPDATE product_prices SET price_minor = 12900");
    await phone.tapButton("Pay by card");
    await expect(phone.getText("Squall Rain Jacket (M) now costs €129.00. It was €119.00.")).toBeVisible();
    await phone.checkScreen("shop-price-changed");
    await expect(phone.getText("€133.00")).toHaveCount(2);
    await phone.tapButton("Accept changes");
    await expect(phone.getButton("Pay by card")).toBeEnabled();
    expect(await listStatuses(backend)).toEqual([]);

    await phone.launchApp();
    await phone.tapButton("Visit shop");
    await phone.tapButton("Cart, 1 item");
    await phone.tapButton("Check out");
    await expect(phone.page.getByRole("textbox", { name: "Town or city" })).toHaveValue("Leipzig");
    await expect(phone.getButton("Continue to payment")).toBeEnabled();
    await runSql(backend, "UPDATE product_variants SET stock = 0");
    await phone.tapButton("Continue to payment");
    await expect(phone.getText("is no longer available and will be removed")).toBeVisible();
    await phone.tapButton("Accept changes");
    await expect(phone.getText("Your cart is empty")).toBeVisible();
});

test("a payment interrupted by a lost connection and a force close shows its true status", async ({
    phone,
    backend,
}) => {
    await openPayment(phone, backend);
    backend.stripe.webhooks.isHolding = true;
    await phone.tapButton("Pay by card");
    await expect(phone.getText("Card sheet")).toBeVisible();
    await phone.setState({ isOnline: false });
    await submitCard(phone, TEST_CARDS.approved);
    await expect(phone.getText("You won't be charged twice.")).toBeVisible();

    await phone.launchApp({ isOnline: true });
    await phone.tapButton("View order");
    await expect(phone.getText("Confirming your payment")).toBeVisible();
    await phone.checkScreen("shop-order-confirming");
    await backend.stripe.webhooks.deliverHeldEvents();
    await expect(phone.getText("Thanks for your order!")).toBeVisible();
    expect(await listStatuses(backend)).toEqual(["paid"]);
});

test("Home leads to the shop offline and without products, and Retry recovers", async ({ phone, backend }) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await phone.tapButton(/Gear for runs and rides/);
    await expect(phone.getText("No connection")).toBeVisible();
    await phone.checkScreen("shop-offline");
    await phone.setState({ isOnline: true });
    await expect(phone.getText("New gear is on its way")).toBeVisible();

    await insertProduct(backend, { name: "Tempo Tee" });
    await phone.page.route(/\/products\?/, (route) => route.fulfill({ status: 503 }), { times: 1 });
    await phone.fillField("Search gear", "tee");
    await expect(phone.getText("Lapwing is having trouble right now.")).toBeVisible();
    await phone.tapButton("Retry");
    await expect(phone.getButton(/Tempo Tee/)).toBeVisible();
});
