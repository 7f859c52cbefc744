export { VaultScreen as default } from "../../features/vault/vault-screen";
