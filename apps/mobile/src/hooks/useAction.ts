import type { RouteName } from "@lapwing/core";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { queryKeys } from "../query/queryKeys";
import { showErrorToast } from "./feedback";

export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

export type ActionOptions<Result> = {
    /** The routes whose cached responses the action outdates. They reload before it settles. */
    invalidates?: RouteName[];
    onSuccess?: (result: Result) => void;
    /** Set it where the caller shows the error itself, as a form does. */
    isErrorHandled?: boolean;
};

/** Wraps something that the athlete does. It tracks `isPending`, and shows a failure as a toast. */
export function useAction<Input = void, Result = void>(
    runAction: (input: Input) => Promise<Result>,
    { invalidates = [], onSuccess, isErrorHandled }: ActionOptions<Result> = {},
): Action<Input, Result> {
    const queryClient = useQueryClient();
    return useMutation<Result, Error, Input>({
        mutationFn: (input: Input) => runAction(input),
        onError: isErrorHandled ? undefined : showErrorToast,
        async onSuccess(result) {
            onSuccess?.(result);
            await Promise.all(
                invalidates.map((name) => queryClient.invalidateQueries({ queryKey: queryKeys.route(name) })),
            );
        },
    });
}
