// Outside (session), because the popup is a second tab and must not open the database.
export { SsoReturnScreen as default } from "@/session/sso-return-screen";
