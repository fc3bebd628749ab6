import { useQueryClient } from "@tanstack/react-query";
import { useAction, type Action, type ActionOptions } from "../useAction";

/** Reloads every query afterwards, because the name, avatar and currency appear in many responses. */
export function useProfileChange<Input = void>(
    applyChange: (input: Input) => Promise<void>,
    options?: Pick<ActionOptions<void>, "isErrorHandled">,
): Action<Input> {
    const queryClient = useQueryClient();
    return useAction(applyChange, { ...options, onSuccess: () => void queryClient.invalidateQueries() });
}
