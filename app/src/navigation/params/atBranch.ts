export type AtBranch = {branchId: string};
