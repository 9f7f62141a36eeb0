// What a domain gives the engine for each type of command.
import type { CommandOf, CommandType } from "@walkthrough/core";
import type { Subject } from "../audit/events";
import type { Db } from "../platform/database";
import type { Batch, WorkingSet } from "./batch";

export interface Handler<Type extends CommandType> {
  /** The route that takes one such command by itself. */
  path: string;
  summary: string;
  /** It records what someone saw, so it is taken for a week after they leave the facility. */
  observation?: true;
  /**
   * Says what the command's audit event is about. To reject the command, throw a refusal before
   * changing anything. Any other throw undoes the transaction.
   */
  apply(command: CommandOf<Type>, batch: Batch): Subject | Promise<Subject>;
  /** More for the single route to answer with, once the command is applied. */
  receipt?(db: Db, command: CommandOf<Type>): Promise<object | undefined>;
}

export type Handlers<Types extends CommandType = CommandType> = { [Type in Types]: Handler<Type> };

export interface CommandTable {
  handlers: Handlers;
  /** Loaded in this order, which is therefore the order in which they take locks. */
  workingSets: readonly WorkingSet[];
}

export const handlerFor = ({ handlers }: CommandTable, type: CommandType) =>
  handlers[type] as Handler<CommandType>;
