import { useDispatch } from "react-redux";

import type { AppDispatch } from "@/slices/reduxStore";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
