import { FaMapSigns } from "react-icons/fa";

import { ButtonLink } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Page } from "../ui/Page";
import { Card } from "../ui/Section";

export function NotFoundPage() {
  return (
    <Page title="Page not found" isNarrow>
      <Card>
        <EmptyState
          icon={FaMapSigns}
          title="There is nothing at this address"
          message="Check the address, or look for your transcript in the library."
        >
          <ButtonLink to="/library">Open library</ButtonLink>
        </EmptyState>
      </Card>
    </Page>
  );
}
