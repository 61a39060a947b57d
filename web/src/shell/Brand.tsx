import { Link } from "react-router";

import markUrl from "../assets/favicon.svg";
import styles from "./Brand.module.css";

export function Brand() {
  return (
    <Link to="/" className={styles.brand}>
      <img src={markUrl} alt="" width={30} height={30} />
      Sayline
    </Link>
  );
}
