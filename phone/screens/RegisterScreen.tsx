export type RegisterParams = { server: string; email: string };

export default function RegisterScreen(): null {
    return null;
}
