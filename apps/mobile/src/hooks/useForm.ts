import { useFormik } from "formik";
import type { z } from "zod";
import { getErrorMessage } from "./feedback";

type FormOptions<Values, Output> = {
    /** The rules, shared with the server. */
    schema: z.ZodType<Output>;
    initialValues: Values;
    /** What to show at a field that breaks its rule. */
    errorMessages: Record<keyof Values, string>;
    onSubmit(output: Output): Promise<unknown>;
};

type FieldProps = { value: string; error: string | undefined; onChangeText(text: string): void };

export type Form<Values> = {
    values: Values;
    /** Spread the result into a `TextField`. */
    getFieldProps(name: keyof Values & string): FieldProps;
    submit(): void;
    isSubmitting: boolean;
    /** Why the last submission failed. The values are kept. */
    submitError: string | undefined;
};

export function useForm<Values extends Record<string, string>, Output>({
    schema,
    initialValues,
    errorMessages,
    onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
    const formik = useFormik<Values>({
        initialValues,
        validate(values) {
            const invalidNames = schema.safeParse(values).error?.issues.map((issue) => String(issue.path[0])) ?? [];
            return Object.fromEntries(invalidNames.map((name) => [name, errorMessages[name]]));
        },
        async onSubmit(values, { setStatus }) {
            setStatus(undefined);
            await onSubmit(schema.parse(values)).catch((error: unknown) => setStatus(getErrorMessage(error)));
        },
    });
    return {
        values: formik.values,
        isSubmitting: formik.isSubmitting,
        submitError: formik.status as string | undefined,
        submit() {
            if (!formik.isSubmitting) void formik.submitForm();
        },
        getFieldProps: (name) => ({
            value: formik.values[name] ?? "",
            error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
            onChangeText(text) {
                formik.setStatus(undefined);
                void formik.setFieldValue(name, text);
            },
        }),
    };
}
