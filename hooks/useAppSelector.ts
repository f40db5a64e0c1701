import { useSelector } from "react-redux";

import type { RootState } from "@/slices/reduxStore";

export const useAppSelector = useSelector.withTypes<RootState>();
