// `npm run -s token -- LOGIN`: signs in to the running demo and prints a Bearer token.
import { DEMO_ACCOUNTS } from "@walkthrough/sandbox/demo/accounts";
import { signIn } from "@walkthrough/sandbox/sso/sign-in";

const [login = ""] = process.argv.slice(2);
const url = `http://127.0.0.1:${process.env.PORT || 8080}`;

try {
  if (!Object.hasOwn(DEMO_ACCOUNTS, login)) {
    throw new Error(`Name a demo login: ${Object.keys(DEMO_ACCOUNTS).join(", ")}.`);
  }
  console.log(await signIn(`${url}/api`, login));
} catch (error) {
  const { message, cause } = error as Error;
  console.error(cause ? `No demo answers at ${url}. Run npm start, or set PORT.` : message);
  process.exitCode = 1;
}
