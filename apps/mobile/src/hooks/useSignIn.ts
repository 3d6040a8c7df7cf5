import { loginRequest, magicLinkRequest } from "@companion/core/contracts/accounts";
import { useEffect, useEffectEvent, useState } from "react";
import { z } from "zod";
import { asRequestError, type RequestError } from "@/services/api";
import { signInApi } from "@/services/signIn";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { signIn } from "@/store/signIn";

interface SignInFields {
  email: string;
  password: string;
}

type Way = "password" | "sendLink" | "openLink";

type Step =
  | { kind: "idle" | "expired" }
  | { kind: "invalid"; faults: Partial<Record<keyof SignInFields, string[]>> }
  | { kind: "working"; way: Way }
  | { kind: "linkSent"; email: string }
  | { kind: "failed"; error: RequestError; retry(): void };

export interface SignIn {
  step: Step;
  withPassword(fields: SignInFields): void;
  sendLink(fields: Pick<SignInFields, "email">): void;
}

const { logIn, sendMagicLink, redeemMagicLink } = signInApi.endpoints;

export function useSignIn(magicToken: string | null): SignIn {
  const dispatch = useAppDispatch();
  const sessionExpired = useAppSelector(({ account }) => account.sessionExpired);
  const [step, setStep] = useState<Step>({ kind: sessionExpired ? "expired" : "idle" });

  function attempt(way: Way, work: () => Promise<void>): void {
    setStep({ kind: "working", way });
    work().catch((error) => setStep({ kind: "failed", error: asRequestError(error), retry: () => attempt(way, work) }));
  }

  function ifValid<Body extends Partial<SignInFields>>(
    checked: z.ZodSafeParseResult<Body>,
    way: Way,
    send: (body: Body) => Promise<void>,
  ): void {
    if (checked.success) attempt(way, () => send(checked.data));
    else setStep({ kind: "invalid", faults: z.flattenError(checked.error).fieldErrors });
  }

  const openLink = useEffectEvent((token: string) =>
    attempt("openLink", async () => dispatch(signIn(await dispatch(redeemMagicLink.initiate({ token })).unwrap()))),
  );
  useEffect(() => {
    if (magicToken) openLink(magicToken);
  }, [magicToken]);

  return {
    step,
    withPassword: (fields) =>
      ifValid(loginRequest.safeParse(fields), "password", async (body) =>
        dispatch(signIn(await dispatch(logIn.initiate(body)).unwrap())),
      ),
    sendLink: (fields) =>
      ifValid(magicLinkRequest.safeParse(fields), "sendLink", async (body) => {
        await dispatch(sendMagicLink.initiate(body)).unwrap();
        setStep({ kind: "linkSent", email: body.email });
      }),
  };
}
