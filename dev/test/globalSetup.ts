export { buildProductionServer as setup } from "../server/productionServer";
