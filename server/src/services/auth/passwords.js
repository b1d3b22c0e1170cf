import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import { ApiError } from "../../errors.js";

/** The library's default algorithm is Argon2id. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);

const absentUserHash = await hash("absent user", ARGON2_OPTIONS);

export async function hashNewPassword(password) {
  if (COMMON_PASSWORDS.has(password.toLowerCase()))
    throw new ApiError("common_password", "password is in the list of common passwords");
  return hash(password, ARGON2_OPTIONS);
}

/** Takes the same time when `user` is null, so that timing does not reveal which emails exist. */
export async function verifyPassword(user, password) {
  const isMatch = await verify(user?.passwordHash ?? absentUserHash, password);
  return Boolean(user) && isMatch;
}
