// Our signing, against the example in the OAuth 1.0 specification.
import { expect, it } from "vitest";
import { oauthSigner } from "./oauth";

it("reproduces the example in appendix A.5 of OAuth Core 1.0", () => {
  const signer = oauthSigner({ key: "dpf43f3p2l4k3l03", secret: "kd94hf93k423kf44" });
  signer.getNonce = () => "kllo9940pd9333jh";
  signer.getTimeStamp = () => 1191242096;
  const signed = signer.authorize(
    { method: "GET", url: "http://photos.example.net/photos?file=vacation.jpg&size=original" },
    { key: "nnch734d00sl2jdk", secret: "pfkkdhi9sl3r4s00" },
  );
  expect(signer.toHeader(signed).Authorization).toContain(
    'oauth_signature="tR3%2BTy81lMeYAr%2FFid0kMTYa%2FWM%3D"',
  );
});
