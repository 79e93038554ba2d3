// Stands for every platform module that has no twin here. None of them decides what is sent.
const nothing = async () => undefined;

export const backgroundRuns = { setWanted: nothing };
export const gatewayAddress = { initial: '' };
export const notifications = { show: nothing };
export const onForeground = () => nothing;
export const onSuspension = () => nothing;
export const secrets = { write: nothing, remove: nothing };
export const showToast = nothing;
