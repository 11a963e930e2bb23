import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  Inject,
  Param,
  Post,
  Put,
  UseGuards,
} from '@nestjs/common';
import {
  publicationSchema,
  registrationSchema,
  type Publication,
  type Registration,
  type StoredBlob,
} from '@plural/protocol/wire';
import { SchemaPipe } from '../http/schema.pipe';
import {
  CallerCode,
  CallerGuard,
  RegistrationGuard,
  Verifier,
} from './relay.guard';
import { RelayService } from './relay.service';

@Controller('relay')
export class RelayController {
  constructor(@Inject(RelayService) private readonly relay: RelayService) {}

  @Post('register')
  @HttpCode(204)
  @UseGuards(RegistrationGuard)
  register(
    @Verifier() verifier: string,
    @Body(new SchemaPipe(registrationSchema)) body: Registration,
  ): Promise<void> {
    return this.relay.register(verifier, body);
  }

  @Put('status/:code')
  @HttpCode(204)
  @UseGuards(CallerGuard)
  publish(
    @CallerCode() caller: string,
    @Body(new SchemaPipe(publicationSchema)) body: Publication,
  ): Promise<void> {
    return this.relay.publish(caller, body);
  }

  @Get('status/:friendCode')
  @Header('Cache-Control', 'no-store')
  @UseGuards(CallerGuard)
  read(
    @CallerCode() caller: string,
    @Param('friendCode') friendCode: string,
  ): Promise<StoredBlob> {
    return this.relay.read(caller, friendCode);
  }

  @Delete(':code')
  @HttpCode(204)
  @UseGuards(CallerGuard)
  leave(@CallerCode() caller: string): Promise<void> {
    return this.relay.leave(caller);
  }
}
