import { Missing } from "../features/shell/missing";

export default function NotFoundRoute() {
  return <Missing what="page" />;
}
