export { NextTicketRedirect as default } from "../features/gate/next-ticket-redirect";
