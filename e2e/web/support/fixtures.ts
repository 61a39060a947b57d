import { API_URL } from "../../support/environment";
import { expect, test as base } from "../../support/fixtures";

export { expect };

/** Fails any test whose page throws, breaks its security policy or contacts another host. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on("request", (request) => {
      if (new URL(request.url()).origin !== API_URL) problems.push(`Request to ${request.url()}`);
    });
    await page.exposeFunction("reportProblem", (problem: string) => problems.push(problem));
    await page.addInitScript(`document.addEventListener("securitypolicyviolation", (event) =>
      reportProblem("Policy violation: " + event.violatedDirective + " " + event.blockedURI))`);
    await use(page);
    expect(problems).toEqual([]);
  },
});
