export { DocumentEditor as default } from "../../features/vault/document-editor";
