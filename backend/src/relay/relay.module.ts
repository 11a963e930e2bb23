import { Module } from '@nestjs/common';
import { ExpiryService } from './expiry.service';
import { RelayController } from './relay.controller';
import { RelayService } from './relay.service';

@Module({
  controllers: [RelayController],
  providers: [RelayService, ExpiryService],
})
export class RelayModule {}
